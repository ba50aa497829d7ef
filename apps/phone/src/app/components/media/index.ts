export { AttachButton } from './AttachButton';
export { MediaContent } from './MediaContent';
export { VoiceButton } from './VoiceButton';
