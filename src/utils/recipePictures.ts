export function getRecipePictureUrl(apiUrl: string, pictureId: string): string {
  return `${apiUrl}/recipe-pictures/${pictureId}`;
}
