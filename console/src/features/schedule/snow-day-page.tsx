import type { ReactNode } from 'react';
import { PageFrame } from '../../ui/page-frame';
import { ClosureForm } from './closure-form';
import { UpcomingClosures } from './upcoming-closures';

export function SnowDayPage(): ReactNode {
  return (
    <PageFrame
      title="Snow day"
      description="Cancel every class for a day or more, for weather or any other reason. Phones find out at their next refresh, so this is not an emergency alert."
    >
      <ClosureForm />
      <UpcomingClosures />
    </PageFrame>
  );
}
