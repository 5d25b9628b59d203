import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import type { PredictionErrorKind } from '@/services/predictionSource';

const SERVICE_ERROR_TITLE = 'Service error, retry';

const ERROR_CONTENT: Record<PredictionErrorKind, EmptyStateProps> = {
  offline: {
    icon: 'cloud-off-outline',
    title: 'Predictions unavailable offline – favorite this station to keep 14 days',
  },
  timeout: {
    icon: 'timer-sand',
    title: SERVICE_ERROR_TITLE,
    description: 'NOAA did not answer within 15 seconds.',
  },
  throttled: {
    icon: 'cloud-alert-outline',
    title: SERVICE_ERROR_TITLE,
    description: 'NOAA is limiting requests. Wait a few minutes first.',
  },
  service: {
    icon: 'cloud-alert-outline',
    title: SERVICE_ERROR_TITLE,
    description: 'NOAA’s prediction service is having trouble.',
  },
  noData: {
    icon: 'calendar-remove-outline',
    title: 'No predictions for this date/option',
    description: 'NOAA has none to give, or its service is down.',
  },
  weakAndVariable: {
    icon: 'wave',
    title: 'Currents here are weak and variable',
    description: 'They are too slight and irregular for NOAA to predict.',
  },
};

const FAVORITE_OFFLINE_CONTENT: EmptyStateProps = {
  icon: 'cloud-off-outline',
  title: 'Predictions unavailable offline',
  description:
    'This is not among the predictions saved for this favorite. It loads when you are back online.',
};

/** A favorite gets no hint to favorite it. */
export function getErrorContent(
  errorKind: PredictionErrorKind,
  isFavorite: boolean,
): EmptyStateProps {
  return errorKind === 'offline' && isFavorite
    ? FAVORITE_OFFLINE_CONTENT
    : ERROR_CONTENT[errorKind];
}

interface PredictionErrorStateProps {
  errorKind: PredictionErrorKind;
  isFavorite: boolean;
  onRetry: () => void;
  /** Secondary actions. */
  children?: ReactNode;
}

export function PredictionErrorState({
  errorKind,
  isFavorite,
  onRetry,
  children,
}: PredictionErrorStateProps) {
  const action = errorKind === 'weakAndVariable' ? undefined : { label: 'Retry', onPress: onRetry };
  return (
    <EmptyState {...getErrorContent(errorKind, isFavorite)} action={action}>
      {children}
    </EmptyState>
  );
}
