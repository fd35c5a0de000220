import type { Message } from '../../api/generated';
import { requestConfirmation } from '../../components';
import { useDeleteMessagePhoto } from '../../hooks/messages/useMessages';
import { showErrorToast } from '../../hooks/showErrorToast';
import { useAccount } from '../../hooks/useAccount';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { ImageViewer } from '../media/shared/ImageViewer';

export function PhotoViewer({
  message: { image, sender, sentAt },
  onClose,
}: {
  message: Message;
  onClose: () => void;
}) {
  const isOwnPhoto = useAccount().id === sender?.id;
  const { mutateAsync: deletePhoto } = useDeleteMessagePhoto();

  async function confirmPhotoDeletion(mediaId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this photo?',
      message: 'It will be removed from the chat for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePhoto({ path: { mediaId } }).catch(showErrorToast);
  }

  return (
    image && (
      <ImageViewer
        images={[{ media: image, label: `${formatRelativeDay(sentAt)}, ${formatTime(sentAt)}` }]}
        initialMediaId={image.id}
        onClose={onClose}
        onDelete={isOwnPhoto ? confirmPhotoDeletion : undefined}
      />
    )
  );
}
