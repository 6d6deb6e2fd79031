import type { Category, CategoryText } from './api/catalogue';
import type { Language } from './api/common';

export function categoryText(
  category: Category,
  language: Language
): CategoryText {
  return category.translations[language] ?? category;
}
