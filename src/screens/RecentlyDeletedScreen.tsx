export default function RecentlyDeletedScreen(): null {
  return null;
}
