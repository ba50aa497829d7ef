import { i18n } from '@bim/text';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { RouterProvider } from 'react-router';
import { router } from './app/router';
import { session } from './app/session';
import { startTheme } from './app/theme';
import './styles.css';

startTheme();
void session.start();

createRoot(document.getElementById('root') as HTMLElement).render(
	<I18nextProvider i18n={i18n}>
		<RouterProvider router={router} />
	</I18nextProvider>
);
