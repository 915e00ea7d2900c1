import type {ReactNode} from 'react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '#/components';
import {AmountControl} from './AmountControl';
import {CookingCard} from './CookingCard';
import {FiguresCard} from './FiguresCard';
import {ItemInput, type EditorProps} from './ItemInput';

/** All that can be said about one food. `children` go under its name. */
export function FoodCards({
  children,
  ...editor
}: EditorProps & {children?: ReactNode}) {
  const {t} = useTranslation('meals');
  const {entry, insist} = editor;
  const {item} = entry;
  // A blank form has nothing yet to have more or less of.
  const [hadFigures] = useState(entry.serving !== null);
  return (
    <>
      <Card>
        <ItemInput
          {...editor}
          field="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          autoFocus={item.name === ''}
        />
        {children}
      </Card>
      {(item.per100g || hadFigures) && (
        <Card title={t('amount.title')}>
          <AmountControl
            portions={item.portions}
            value={item.amount}
            onChange={entry.setAmount}
            insist={insist}
            weightless={!item.per100g}
          />
        </Card>
      )}
      {item.foodId && <CookingCard entry={entry} />}
      <FiguresCard {...editor} />
    </>
  );
}
