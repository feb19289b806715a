import { defineCatalog } from './catalog';

/** The names of tabs and sections. */
export const navigationText = defineCatalog({
  home: { en: 'Home', si: 'මුල් පිටුව', ta: 'முகப்பு' },
  alerts: { en: 'Alerts', si: 'ඇඟවීම්', ta: 'எச்சரிக்கை' },
  more: { en: 'More', si: 'තවත්', ta: 'மேலும்' },
  notifications: { en: 'Notifications', si: 'දැනුම්දීම්', ta: 'அறிவிப்புகள்' },
  settings: { en: 'Settings', si: 'සැකසුම්', ta: 'அமைப்புகள்' },
  about: { en: 'About', si: 'යෙදුම ගැන', ta: 'செயலி பற்றி' },
});
