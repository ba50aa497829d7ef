import { applyTheme, currentTheme } from './app/theme';
import './styles.css';

applyTheme(currentTheme());
