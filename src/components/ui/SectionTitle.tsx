import { Text } from './Text';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="section" className="mt-2 px-1">
      {children}
    </Text>
  );
}
