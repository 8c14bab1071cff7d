import { type ReactElement, useState } from 'react';

import type { ImportFile } from '@/lib/calendarImport/preview';
import type { ImportEvent } from '@/lib/calendarImport/types';

import { FileStep } from './components/FileStep';
import { ReviewStep } from './components/ReviewStep';
import { RunStep } from './components/RunStep';
import type { TargetCalendar } from './hooks/useTargetCalendars';

type Step =
  | { type: 'file' }
  | { type: 'review'; file: ImportFile }
  | { type: 'run'; target: TargetCalendar; events: ImportEvent[] };

export function ImportScreen(): ReactElement {
  const [step, setStep] = useState<Step>({ type: 'file' });

  function restartImport(): void {
    setStep({ type: 'file' });
  }

  switch (step.type) {
    case 'file':
      return <FileStep onRead={(file) => setStep({ type: 'review', file })} />;
    case 'review':
      return (
        <ReviewStep
          file={step.file}
          onChangeFile={restartImport}
          onImport={(target, events) => setStep({ type: 'run', target, events })}
        />
      );
    case 'run':
      return <RunStep target={step.target} events={step.events} onRestart={restartImport} />;
  }
}
