export { AttachButton } from './AttachButton';
export { AvatarPicker } from './AvatarPicker';
export { MediaContent } from './MediaContent';
export { VoiceButton } from './VoiceButton';
