import {ideaOfWeek, type Evidence, type WeekIdea} from '@wellness/core';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Loading, Text, useAnnouncement} from '#/components';
import {useOnline} from '#/hooks/connection';
import {
  noteShown,
  useIdeaAnswers,
  useIdeaHistory,
  useIdeaWords,
} from '#/hooks/ideas';

function Offer({idea}: {idea: WeekIdea}) {
  const {t} = useTranslation('ideas');
  const words = useIdeaWords();
  const {accept, decline, reconsider} = useIdeaAnswers(idea);
  const {kind, week, answer} = idea;
  const reply = answer === 'open' ? '' : t(answer);
  useEffect(() => void noteShown({kind, week}), [kind, week]);
  useAnnouncement(reply, {changesOnly: true});

  if (answer === 'open') {
    return (
      <Card testID="idea" title={t('title')}>
        <Text>{words.evidence(idea)}</Text>
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="soft"
            label={t('decline')}
            onPress={decline}
            className="shrink grow basis-words-144"
          />
          <Button
            variant="olive"
            label={t('accept')}
            onPress={accept}
            className="shrink grow basis-words-144"
          />
        </View>
      </Card>
    );
  }
  const accepted = answer === 'accepted';
  return (
    <Card testID="idea" title={t(accepted ? 'thisWeek' : 'title')}>
      {accepted && (
        <Text weight="medium" tone="olive">
          {words.step(idea)}
        </Text>
      )}
      <Text variant="label" tone="quiet">
        {reply}
      </Text>
      <Button variant="plain" label={t('reconsider')} onPress={reconsider} />
    </Card>
  );
}

export function IdeaCard({evidence}: {evidence: Evidence}) {
  const {t} = useTranslation('ideas');
  const history = useIdeaHistory();
  const idea = useMemo(
    () => ideaOfWeek(evidence, history),
    [evidence, history],
  );
  // The first idea shown holds for the week, so it waits for the foods if they can come.
  if (useOnline() && !evidence.foods) return <Loading />;
  return idea ? (
    <Offer idea={idea} />
  ) : (
    <Text variant="label" tone="quiet" center className="px-4 py-2">
      {t('none')}
    </Text>
  );
}
