import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { EVENT_KINDS, type EventKind } from '@/domain/calendarEvents';
import type { KstDate } from '@/domain/kst';
import type { Offering } from '@/domain/offering';
import { useFormatter } from '@/hooks/useFormatter';
import { mergeClassNames } from '@/lib/mergeClassNames';

type StepState = 'past' | 'today' | 'future';

const MARKER_CLASS_NAMES: Record<StepState, string> = {
  past: 'border-2 border-primary bg-primary',
  today: 'border-[6px] border-primary bg-onPrimary',
  future: 'border-2 border-muted/40 bg-surface',
};

function getStepState(offering: Offering, kind: EventKind, today: KstDate): StepState {
  const date = offering[kind];
  if (date === null || date > today || offering.status === 'withdrawn') return 'future';
  return date === today ? 'today' : 'past';
}

/** Half of the line that leads to a step. Both ends of the timeline have none. */
function Connector({ targetState }: { targetState: StepState | undefined }): ReactNode {
  const colorClassName = targetState === 'future' ? 'bg-outline' : 'bg-primary';
  return <View className={mergeClassNames('h-0.5 flex-1', targetState && colorClassName)} />;
}

export function DateTimeline({ offering, today }: { offering: Offering; today: KstDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const steps = EVENT_KINDS.map((kind) => ({
    kind,
    date: offering[kind],
    state: getStepState(offering, kind, today),
  }));

  return (
    <Card className="flex-row px-1 py-4">
      {steps.map(({ kind, date, state }, index) => (
        <View key={kind} accessible className="flex-1 items-center">
          <View className="mb-2 flex-row items-center self-stretch">
            <Connector targetState={index === 0 ? undefined : state} />
            <View
              className={mergeClassNames(
                'h-5 w-5 items-center justify-center rounded-full',
                MARKER_CLASS_NAMES[state],
              )}
            >
              {state === 'past' && <Icon icon={Check} color="onPrimary" size={12} />}
            </View>
            <Connector targetState={steps[index + 1]?.state} />
          </View>
          <Text color="muted" className="text-center text-sm">
            {t(`events.${kind}`)}
          </Text>
          <Text color={state === 'today' ? 'accent' : 'foreground'} className="text-center font-bold text-sm">
            {date === null ? t('common.undecided') : formatDate(date, 'shortWithWeekday')}
          </Text>
        </View>
      ))}
    </Card>
  );
}
