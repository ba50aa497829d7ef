// react-native-maps breaks a web page as soon as it is imported.
export { OutlineMap as PinMap } from './OutlineMap';
