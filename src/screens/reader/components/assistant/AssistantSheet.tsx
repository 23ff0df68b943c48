import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Chip } from '@components/Chip';
import { HorizontalRow } from '@components/HorizontalRow';
import { Sheet } from '@components/Sheet';
import { useModelSourceQuery } from '@hooks/useAssistantModels';
import { isModelRequired } from '@services/assistant/answerRequest';
import { getMessage } from '@strings/messages';

import { AssistantHeader } from './AssistantHeader';
import { ChatList } from './ChatList';
import { Composer, type ChatSubject } from './Composer';
import { useAssistantChat } from './useAssistantChat';
import { useReader } from '../../hooks/useReader';
import { useBookLanguages } from '../language/useBookLanguages';

const CHIP_NAMES = [
  'explain',
  'summarize',
  'simplify',
  'characters',
  'characterChat',
  'vocabulary',
  'questions',
] as const;
const SHEET_HEIGHT = 620;

type ChipName = (typeof CHIP_NAMES)[number];

interface AssistantSheetProps {
  selectedText?: string;
  /** Runs Explain as the sheet opens. */
  shouldExplain?: boolean;
}

export function AssistantSheet({ selectedText, shouldExplain }: AssistantSheetProps): ReactElement {
  const { closePanel } = useReader();
  const language = useBookLanguages().pair.source;
  const { data: source } = useModelSourceQuery();
  const chat = useAssistantChat(language);
  const [subject, setSubject] = useState<ChatSubject>({ selectedText });
  const isModelMissing = source?.kind === 'none';

  function isChipLocked(name: ChipName): boolean {
    return isModelMissing && isModelRequired(name === 'characterChat' ? 'chat' : name, language);
  }

  function runChip(name: ChipName): void {
    const text = getMessage(`assistant.requests.${name}`);
    if (name === 'characters' || name === 'characterChat') {
      chat.sendQuestion({ action: 'characters', text });
    } else if (subject.selectedText) {
      chat.sendQuestion({
        action: name,
        text: getMessage(`assistant.chips.${name}`),
        selectedText: subject.selectedText,
      });
    } else {
      chat.sendQuestion({ action: name, text });
    }
  }

  const runExplain = useEffectEvent(() => runChip('explain'));
  useEffect(() => (shouldExplain ? runExplain() : undefined), [shouldExplain]);

  const chipNames = [
    ...CHIP_NAMES.filter(name => !isChipLocked(name)),
    ...CHIP_NAMES.filter(isChipLocked),
  ];
  return (
    <Sheet label={getMessage('assistant.title')} height={SHEET_HEIGHT} onDismiss={closePanel}>
      <AssistantHeader source={source} chat={chat} />
      <HorizontalRow>
        {chipNames.map(name => (
          <Chip
            key={name}
            icon={isChipLocked(name) ? 'lock-outline' : undefined}
            label={getMessage(`assistant.chips.${name}`)}
            onPress={() => runChip(name)}
          />
        ))}
      </HorizontalRow>
      <ChatList
        chat={chat}
        isModelMissing={isModelMissing}
        onChooseCharacter={characterName => setSubject({ characterName })}
      />
      <Composer chat={chat} subject={subject} onClearSubject={() => setSubject({})} />
    </Sheet>
  );
}
