import {addDays, daysBetween, type Day} from '../days';

const FIRST_YEAR = 1446;
const LUNAR_YEAR_DAYS = 354.367;

// 1 Ramadan, Eid al-Fitr and Eid al-Adha in the Umm al-Qura calendar, which Hermes lacks.
const FEASTS: [Day, Day, Day][] = [
  ['2025-03-01', '2025-03-30', '2025-06-06'],
  ['2026-02-18', '2026-03-20', '2026-05-27'],
  ['2027-02-08', '2027-03-09', '2027-05-16'],
  ['2028-01-28', '2028-02-26', '2028-05-05'],
  ['2029-01-16', '2029-02-14', '2029-04-24'],
  ['2030-01-05', '2030-02-04', '2030-04-13'],
  ['2030-12-26', '2031-01-24', '2031-04-02'],
  ['2031-12-16', '2032-01-14', '2032-03-22'],
  ['2032-12-04', '2033-01-03', '2033-03-12'],
  ['2033-11-23', '2033-12-23', '2034-03-01'],
  ['2034-11-12', '2034-12-12', '2035-02-19'],
  ['2035-11-01', '2035-12-01', '2036-02-08'],
  ['2036-10-21', '2036-11-19', '2037-01-27'],
  ['2037-10-10', '2037-11-09', '2038-01-16'],
  ['2038-09-30', '2038-10-29', '2039-01-05'],
  ['2039-09-19', '2039-10-19', '2039-12-26'],
  ['2040-09-08', '2040-10-07', '2040-12-15'],
  ['2041-08-28', '2041-09-27', '2041-12-04'],
  ['2042-08-17', '2042-09-16', '2042-11-23'],
  ['2043-08-06', '2043-09-05', '2043-11-12'],
  ['2044-07-26', '2044-08-24', '2044-11-01'],
  ['2045-07-16', '2045-08-14', '2045-10-21'],
  ['2046-07-05', '2046-08-04', '2046-10-11'],
  ['2047-06-25', '2047-07-24', '2047-09-30'],
  ['2048-06-13', '2048-07-13', '2048-09-19'],
  ['2049-06-02', '2049-07-02', '2049-09-08'],
  ['2050-05-22', '2050-06-21', '2050-08-28'],
];

export interface HijriYear {
  year: number;
  ramadan: Day;
  eidAlFitr: Day;
  eidAlAdha: Day;
}

/** The year whose Ramadan is nearest. Beyond the table its dates are estimates. */
export function hijriYearNear(day: Day): HijriYear {
  const index = Math.round(daysBetween(FEASTS[0]![0], day) / LUNAR_YEAR_DAYS);
  const listed = Math.min(Math.max(index, 0), FEASTS.length - 1);
  const beyond = Math.round((index - listed) * LUNAR_YEAR_DAYS);
  const [ramadan, eidAlFitr, eidAlAdha] = FEASTS[listed]!;
  const moved = (feast: Day) => (beyond ? addDays(feast, beyond) : feast);
  return {
    year: FIRST_YEAR + index,
    ramadan: moved(ramadan),
    eidAlFitr: moved(eidAlFitr),
    eidAlAdha: moved(eidAlAdha),
  };
}

/**
 * From three days before Ramadan to its second day. The month begins with a
 * sighting of the moon, so this can be a day out and only ever prompts a question.
 */
export function isRamadanNear(day: Day): boolean {
  const offset = daysBetween(hijriYearNear(day).ramadan, day);
  return offset >= -3 && offset <= 1;
}
