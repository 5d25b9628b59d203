import type { BadgeProps } from '@/components/ui/Badge';
import type { DeliveryStatus } from '@/domain/feedbackQueue';

interface DeliveryPresentation {
  badge: BadgeProps;
  title: string;
  description: string;
}

export const DELIVERY_PRESENTATIONS: Record<DeliveryStatus, DeliveryPresentation> = {
  sending: {
    badge: { label: 'Sending', icon: 'send-outline', color: 'primary' },
    title: 'Sending your message',
    description: 'It’s saved on this phone, so you can leave this screen.',
  },
  sent: {
    badge: { label: 'Sent', icon: 'check-circle-outline', color: 'success' },
    title: 'Message sent',
    description: 'Thank you. It’s on its way to the people who make Fairtide.',
  },
  waiting: {
    badge: { label: 'Waiting', icon: 'clock-outline', color: 'warning' },
    title: 'Saved and waiting to send',
    description: 'Fairtide will try again when you reconnect or next start the app.',
  },
  rejected: {
    badge: { label: 'Not accepted', icon: 'alert-circle-outline', color: 'error' },
    title: 'Message not accepted',
    description: 'The feedback service turned it down. Your text is still on this phone.',
  },
  localOnly: {
    badge: { label: 'On this phone', icon: 'cellphone', color: 'textSecondary' },
    title: 'Kept on this phone',
    description:
      'This version of Fairtide can’t send feedback. Your message will go out if an update adds sending.',
  },
};
