/** The inverse of getHeadword. */
export function removeArticle(headword: string): string {
  return headword.replace(/^(el\/la|el|la|los|las) /, '');
}
