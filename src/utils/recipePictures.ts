export function getRecipePictureUrls(apiUrl: string, pictureId: string) {
  const fullUrl = `${apiUrl}/recipe-pictures/${pictureId}`;
  return { fullUrl, thumbnailUrl: `${fullUrl}?variant=thumbnail` };
}
