import type { Vacancy } from '../../services/replacements';
import { isSameRange } from '../../utils/localRange';

/** Keeps the first of the vacancies that have the same skill and range. */
export function omitRepeatedVacancies(vacancies: Vacancy[]): Vacancy[] {
  return vacancies.filter(
    vacancy =>
      vacancy ===
      vacancies.find(other => other.skill === vacancy.skill && isSameRange(other, vacancy)),
  );
}
