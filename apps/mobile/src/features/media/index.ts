export { AttachButton } from './components/AttachButton';
export { CameraButton } from './components/CameraButton';
export { VisualMediaContent } from './components/VisualMediaContent';
export { useImageCacheCleanup } from './hooks/useImageCacheCleanup';
export { usePreviewPresentation } from './hooks/usePreviewPresentation';
export { MediaPreviewScreen } from './screens/MediaPreviewScreen';
export { MediaViewerScreen } from './screens/MediaViewerScreen';
export { useTransfer, type Transfer } from './hooks/useTransfer';
