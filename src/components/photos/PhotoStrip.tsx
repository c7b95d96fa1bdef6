export default function PhotoStrip(_props: { bulletId: string }): null {
  return null;
}
