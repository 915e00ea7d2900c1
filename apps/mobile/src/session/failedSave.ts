import {i18n} from '#/i18n';
import {showToast} from '#/lib/toast';

export function reportFailedSave(error: unknown): void {
  console.error(error);
  showToast(i18n.t('saveFailed'));
}
