import { type Topic, topicNames, topics } from '@campus/core/features/announcements/contract';
import type { ReactNode } from 'react';
import { usePreference } from '../../data';
import { Card, Section, SwitchRow, Text } from '../../ui';
import { mutedTopicsPreference } from './preferences';
import { topicIcons } from './topic-icons';

const topicDescriptions: Record<Topic, string> = {
  news: 'Notices from the university',
  athletics: 'Game days and results',
  classes: 'Cancellations, room changes and registration',
};

export function TopicSettings(): ReactNode {
  const [mutedTopics, setMutedTopics] = usePreference(mutedTopicsPreference);
  const setEnabled = (topic: Topic, enabled: boolean): void =>
    setMutedTopics(enabled ? mutedTopics.filter((muted) => muted !== topic) : [...mutedTopics, topic]);

  return (
    <Section title="Announcements">
      <Card>
        {topics.map((topic) => (
          <SwitchRow
            key={topic}
            title={topicNames[topic]}
            detail={topicDescriptions[topic]}
            icon={topicIcons[topic]}
            value={!mutedTopics.includes(topic)}
            onChange={(enabled) => setEnabled(topic, enabled)}
          />
        ))}
      </Card>
      <Text kind="detail" tone="muted">
        These alerts can arrive late, so don't rely on them in an emergency.
      </Text>
    </Section>
  );
}
