import {
  LabelBook,
  SHIPPED_VECTORS,
} from '../../apps/server/src/analysis/recognition/LabelBook';
import {loadFoodCatalogue} from '../../apps/server/src/foods/catalogue';
import {modelFolder} from './modelFolder';

const book = new LabelBook(loadFoodCatalogue(), modelFolder);
console.log(`Encoding ${book.unlearnt().length} new prompts`);
await book.learn(SHIPPED_VECTORS);
console.log(`Wrote ${book.labels().length} labels to ${SHIPPED_VECTORS}`);
