export default function PhotoViewerScreen(): null {
  return null;
}
