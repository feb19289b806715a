import { defineCatalog } from './catalog';
import type { Language } from './language';

// Bundled because the phones' own Sinhala calendar prints lunar month names.
export const MONTHS: Record<Language, string[]> = {
  en: 'January February March April May June July August September October November December'.split(
    ' ',
  ),
  si: 'ජනවාරි පෙබරවාරි මාර්තු අප්‍රේල් මැයි ජූනි ජූලි අගෝස්තු සැප්තැම්බර් ඔක්තෝබර් නොවැම්බර් දෙසැම්බර්'.split(' '),
  ta: 'ஜனவரி பெப்ரவரி மார்ச் ஏப்ரல் மே ஜூன் ஜூலை ஓகஸ்ட் செப்டெம்பர் ஒக்டோபர் நவம்பர் டிசம்பர்'.split(' '),
};

/** Sunday first. */
export const WEEKDAYS: Record<Language, string[]> = {
  en: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
  si: 'ඉරිදා සඳුදා අඟහ බදාදා බ්‍රහස් සිකු සෙන'.split(' '),
  ta: 'ஞாயிறு திங்கள் செவ்வாய் புதன் வியாழன் வெள்ளி சனி'.split(' '),
};

export const calendarText = defineCatalog({
  dayMonth: { en: '{{day}} {{month}}', si: '{{month}} {{day}}', ta: '{{month}} {{day}}' },
  date: {
    en: '{{day}} {{month}} {{year}}',
    si: '{{year}} {{month}} {{day}}',
    ta: '{{year}} {{month}} {{day}}',
  },
  dayAndTime: { en: '{{time}} {{day}}', si: '{{day}} {{time}}', ta: '{{day}} {{time}}' },
  dateAndTime: { en: '{{day}}, {{time}}', si: '{{day}}, {{time}}', ta: '{{day}}, {{time}}' },
  today: { en: 'today', si: 'අද', ta: 'இன்று' },
  tomorrow: { en: 'tomorrow', si: 'හෙට', ta: 'நாளை' },
  yesterday: { en: 'yesterday', si: 'ඊයේ', ta: 'நேற்று' },
  justNow: { en: 'just now', si: 'මේ දැන්', ta: 'சற்றுமுன்' },
  minutesAgo: {
    en: '{{count}} min ago',
    si: 'මිනිත්තු {{count}}කට පෙර',
    ta: '{{count}} நிமிடம் முன்',
  },
  hoursAgo: { en: '{{count}} h ago', si: 'පැය {{count}}කට පෙර', ta: '{{count}} மணிநேரம் முன்' },
});
