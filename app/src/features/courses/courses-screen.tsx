import { DAY } from '@campus/core/campus-time';
import { type Course, getCourses } from '@campus/core/features/courses/contract';
import { formatDueDate, sortByDueDate } from '@campus/core/features/courses/rules';
import { formatCount } from '@campus/core/plural';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useCampus, useDevice, useNow, usePersonal, useZoneNote } from '../../data';
import { Loaded } from '../../shell';
import { Badge, Card, EmptyState, Icon, IconDisc, Inline, Screen, Stack, Text } from '../../ui';

function NextAssignment({ title, dueAt }: { title: string; dueAt: number }): ReactNode {
  const { zone, format } = useCampus();
  const now = useNow();
  const tone = dueAt - now < DAY ? 'warning' : 'muted';
  return (
    <Inline gap="md">
      <IconDisc icon={ClipboardList} tone={tone} />
      <Stack gap="none" grow>
        <Text kind="detail" bold>
          {title}
        </Text>
        <Text kind="detail" tone={tone}>
          {formatDueDate(dueAt, now, zone, format)}
        </Text>
      </Stack>
    </Inline>
  );
}

function CourseDetails({ course }: { course: Course }): ReactNode {
  const { links } = useDevice();
  const {
    code,
    title,
    term,
    grade,
    unreadCount,
    nextDueTitle = 'Next assignment',
    nextDueAt,
    externalUrl,
  } = course;
  return (
    <Card padded onPress={() => links.openPage(externalUrl)}>
      <Inline align="start">
        <Stack gap={2} grow>
          <Text kind="strong">{title}</Text>
          <Text kind="detail" tone="muted">
            {[code, term].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
        <Icon icon={ArrowUpRight} size={18} />
      </Inline>
      {!!nextDueAt && <NextAssignment title={nextDueTitle} dueAt={Date.parse(nextDueAt)} />}
      {!!(grade || unreadCount) && (
        <Inline wrap>
          {!!grade && <Badge icon={GraduationCap} tone="muted" label={`Grade ${grade}`} />}
          {!!unreadCount && (
            <Badge icon={Megaphone} label={formatCount(unreadCount, 'unread announcement')} />
          )}
        </Inline>
      )}
    </Card>
  );
}

export function CoursesScreen(): ReactNode {
  const query = usePersonal(getCourses, {});
  return (
    <Screen refreshable subtitle={useZoneNote()}>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={BookOpen}
              message="No courses this term"
              detail="A course shows here once its instructor publishes it."
            />
          ) : (
            sortByDueDate(items).map((course) => <CourseDetails key={course.id} course={course} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
