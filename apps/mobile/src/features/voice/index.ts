export { RecordButton } from './components/RecordButton';
export { RecordingPanel } from './components/RecordingPanel';
export { VoiceContent } from './components/VoiceContent';
export { VoicePlayerProvider } from './components/VoicePlayerProvider';
export { useRecordingControls } from './hooks/useRecordingControls';
