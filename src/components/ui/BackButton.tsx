import { useNavigation } from '@react-navigation/native';

import { IconButton, type IconButtonProps } from './IconButton';

export function BackButton({ variant }: Pick<IconButtonProps, 'variant'>) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label="Back"
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}
