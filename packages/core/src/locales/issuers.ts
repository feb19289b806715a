import type { Language, Translated } from './language';

const ISSUERS: [pattern: RegExp, name: Omit<Translated, 'en'>][] = [
  [
    /^(the )?national building research organi[sz]ation|^nbro$/i,
    { si: 'ජාතික ගොඩනැගිලි පර්යේෂණ සංවිධානය', ta: 'தேசிய கட்டட ஆராய்ச்சி நிறுவனம்' },
  ],
  [
    /^(the )?national building research institute|^nbri$/i,
    { si: 'ජාතික ගොඩනැගිලි පර්යේෂණ ආයතනය', ta: 'தேசிய கட்டட ஆராய்ச்சி நிறுவகம்' },
  ],
  [
    /irrigation department|department of irrigation/i,
    { si: 'වාරිමාර්ග දෙපාර්තමේන්තුව', ta: 'நீர்ப்பாசனத் திணைக்களம்' },
  ],
  [/meteorolog/i, { si: 'කාලගුණ විද්‍යා දෙපාර්තමේන්තුව', ta: 'வளிமண்டலவியல் திணைக்களம்' }],
  [/disaster management cent/i, { si: 'ආපදා කළමනාකරණ මධ්‍යස්ථානය', ta: 'அனர்த்த முகாமைத்துவ நிலையம்' }],
  [/mahaweli authority/i, { si: 'ශ්‍රී ලංකා මහවැලි අධිකාරිය', ta: 'இலங்கை மகாவலி அதிகாரசபை' }],
  [/^(sri lanka )?police$/i, { si: 'ශ්‍රී ලංකා පොලීසිය', ta: 'இலங்கை பொலிஸ்' }],
];

/** A public body's name in the reader's language. Any other issuer keeps the name that it gave. */
export function issuerName(issuer: string, language: Language): string {
  if (language === 'en') return issuer;
  return ISSUERS.find(([pattern]) => pattern.test(issuer))?.[1][language] ?? issuer;
}
