import {
  addDays,
  IDEAS,
  isIdeaKind,
  mayOfferLess,
  stepOfWeek,
  type IdeaHistory,
  type IdeaOffer,
  type PastWeek,
  type WeekIdea,
} from '@wellness/core';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {createIdeaWords, IDEA_NAMESPACES} from '#/i18n/ideaWords';
import {save, useRecords} from './diary';
import {useFormats} from './language';
import {saveProfile, useProfile, useProfileVersions} from './profile';
import {answerTo, bringBack, putOff} from './routine';
import {useToday} from './today';

export function useIdeaHistory(): IdeaHistory {
  const offers = useRecords('idea');
  const dismissals = useRecords('dismissal');
  const profiles = useProfileVersions();
  const today = useToday();
  return useMemo(() => {
    // Even an accepted idea of less food is dropped once it no longer suits the person.
    const suits = ({id}: IdeaOffer) =>
      !isIdeaKind(id) || !IDEAS[id].eatsLess || mayOfferLess(profiles, today);
    return {offers: offers.filter(suits), dismissals};
  }, [offers, dismissals, profiles, today]);
}

/** The idea accepted at the look back on `pastWeek`. */
export function useWeekStep(pastWeek: PastWeek | null) {
  const history = useIdeaHistory();
  return pastWeek ? stepOfWeek(addDays(pastWeek.to, 1), history) : undefined;
}

export const useIdeaWords = () =>
  createIdeaWords(useTranslation(IDEA_NAMESPACES).t, useFormats());

/** An idea that was seen waits its turn again, answered or not. */
export const noteShown = ({kind, week}: Pick<WeekIdea, 'kind' | 'week'>) =>
  save({kind: 'idea', record: {id: kind, week}});

export function useIdeaAnswers({kind, week, figures, answer}: WeekIdea) {
  const profile = useProfile(useToday());
  const goal = IDEAS[kind].setsGoal;
  return {
    accept: async () => {
      const accepted = await save(
        {kind: 'idea', record: {id: kind, week, figures}},
        answerTo(kind, 0),
      );
      // The answer goes first: a changed goal no longer bears the idea out, and another would be shown.
      if (accepted && goal && !(await saveProfile({[goal]: figures.aim})))
        await bringBack([kind]);
    },
    decline: () => putOff(kind),
    reconsider: async () => {
      if (answer === 'accepted' && goal && profile[goal] === figures.aim)
        await saveProfile({[goal]: figures.replaces});
      await bringBack([kind]);
    },
  };
}
