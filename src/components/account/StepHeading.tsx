import type { ReactElement } from 'react';
import AppText from '../controls/AppText';
import Logo from '../controls/Logo';
import { useAnnouncement } from '../useAnnouncement';

interface StepHeadingProps {
  title: string;
  message: string;
}

export default function StepHeading({
  title,
  message,
}: StepHeadingProps): ReactElement {
  useAnnouncement(title);
  return (
    <>
      <Logo size={56} />
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </>
  );
}
