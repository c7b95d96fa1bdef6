export interface Size {
  width: number;
  height: number;
}

/** `size` with one side set as `resize` says, and the other following the aspect ratio. */
export function getScaledSize(
  { width, height }: Size,
  resize: { width: number } | { height: number } | null,
): Size {
  if (!resize) {
    return { width, height };
  }
  const scale =
    'width' in resize ? resize.width / width : resize.height / height;
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}
