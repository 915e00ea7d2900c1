import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {
  Button,
  Dialog,
  Icon,
  Sheet,
  Text,
  useAnnouncement,
  type Action,
} from '#/components';

export interface Question {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The safest comes first. */
  answers: Action[];
  dismiss: () => void;
}

function Answers({title, message, answers}: Question) {
  useAnnouncement(title);
  return (
    <>
      <Text tone="quiet">{message}</Text>
      {answers.map((answer, index) => (
        <Button
          key={answer.label}
          variant={index === 0 ? 'primary' : 'plain'}
          {...answer}
        />
      ))}
    </>
  );
}

export function QuestionDialog({question}: {question: Question | null}) {
  return (
    question && (
      <Dialog
        open
        title={question.title}
        emblem={<Icon of={question.icon} tone="olive" size={32} />}
        onClose={question.dismiss}>
        <Answers {...question} />
      </Dialog>
    )
  );
}

interface SheetProps {
  title: string;
  question: Question | null;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose form gives way to a question, and comes back when that is dismissed. */
export function FormSheet({title, question, onClose, children}: SheetProps) {
  return (
    <Sheet
      open
      title={question?.title ?? title}
      onClose={question?.dismiss ?? onClose}>
      {question ? <Answers {...question} /> : children}
    </Sheet>
  );
}
