import { type Course, getCourses } from '@campus/core/features/courses/contract';
import { formatDueDate, sortByDueDate } from '@campus/core/features/courses/rules';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useCampus, useNow, usePersonal } from '../../data';
import { Loaded, useGo } from '../../shell';
import { Badge, Card, EmptyState, Row } from '../../ui';

const MAX_ROW_COUNT = 3;

function CourseSummaryRow({ course }: { course: Course }): ReactNode {
  const { zone, format } = useCampus();
  const now = useNow();
  const { code, title, nextDueTitle, nextDueAt, unreadCount } = course;
  return (
    <Row
      title={nextDueTitle ?? title}
      detail={nextDueAt ? `${code} · ${formatDueDate(Date.parse(nextDueAt), now, zone, format)}` : code}
      lines={2}
      trailing={!!unreadCount && <Badge label={`${unreadCount} unread`} />}
    />
  );
}

export function CoursesCard(): ReactNode {
  const query = usePersonal(getCourses, {});
  const go = useGo();
  return (
    <Card title="Courses" icon={BookOpen} onPress={() => go('Courses')}>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon={BookOpen} message="No courses this term" />
          ) : (
            sortByDueDate(items)
              .slice(0, MAX_ROW_COUNT)
              .map((course) => <CourseSummaryRow key={course.id} course={course} />)
          )
        }
      </Loaded>
    </Card>
  );
}
