import type { ScheduledCourse } from '@campus/core/features/schedule/contract';
import Clock from 'lucide-react-native/icons/clock';
import Laptop from 'lucide-react-native/icons/laptop';
import type { ReactNode } from 'react';
import { Card, Row, Section } from '../../ui';

export function UntimedCourses({ courses }: { courses: ScheduledCourse[] }): ReactNode {
  if (courses.length === 0) return null;
  return (
    <Section title="No set time">
      <Card>
        {courses.map(({ id, code, title, online }) => (
          <Row
            key={id}
            icon={online ? Laptop : Clock}
            title={title}
            detail={`${code} · ${online ? 'Online' : 'Time to be announced'}`}
          />
        ))}
      </Card>
    </Section>
  );
}
