import type { Category, CategoryText, Language } from '@topup/contract';

export function categoryText(
  category: Category,
  language: Language
): CategoryText {
  return category.translations[language] ?? category;
}
