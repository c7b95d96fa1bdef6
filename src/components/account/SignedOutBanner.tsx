export default function SignedOutBanner(): null {
  return null;
}
