import './CalendarDatePicker.css';

import { type CSSProperties, type ReactElement, useState } from 'react';

import {
  addDays,
  addMonths,
  countDaysBetween,
  formatDate,
  formatMonth,
  getMonth,
  type IsoDate,
  type IsoMonth,
} from '@kulis/domain';
import type { DatePickerProps } from '@kulis/app/src/device/deviceServices';

const WEEKDAY_NAMES = {
  en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  tr: ['Pzt', 'Sal', 'Çar', 'Per', 'Cum', 'Cmt', 'Paz'],
};

function listDates(month: IsoMonth): IsoDate[] {
  const firstDate = `${month}-01`;
  const dayCount = countDaysBetween(firstDate, `${addMonths(month, 1)}-01`);
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(firstDate, index),
  );
}

/** Monday is 1 and Sunday is 7. */
function getWeekdayNumber(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function CalendarDatePicker({
  value,
  minimumDate,
  language,
  accentColor,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const [month, setMonth] = useState(getMonth(value));

  function selectDate(date: IsoDate): void {
    onChange(date);
    onClose();
  }

  return (
    <div
      className="calendar"
      role="group"
      aria-label="Calendar"
      style={{ '--accent': accentColor } as CSSProperties}
    >
      <header>
        <span aria-live="polite">{formatMonth(month, language)}</span>
        <button
          aria-label="Previous month"
          onClick={() => setMonth(addMonths(month, -1))}
        >
          ‹
        </button>
        <button
          aria-label="Next month"
          onClick={() => setMonth(addMonths(month, 1))}
        >
          ›
        </button>
      </header>
      {WEEKDAY_NAMES[language].map(name => (
        <small key={name}>{name}</small>
      ))}
      {listDates(month).map((date, index) => (
        <button
          key={date}
          aria-label={formatDate(date, language)}
          aria-pressed={date === value}
          disabled={minimumDate !== undefined && date < minimumDate}
          style={{ gridColumn: getWeekdayNumber(date) }}
          onClick={() => selectDate(date)}
        >
          {index + 1}
        </button>
      ))}
    </div>
  );
}
