/** For lists that have no room for a badge, such as search results. */
export function formatEventTitle({ title, cancelled }: { title: string; cancelled: boolean }): string {
  return cancelled ? `Cancelled: ${title}` : title;
}
