import { chinese } from './chinese';
import { croatian } from './croatian';
import { czech } from './czech';
import { danish } from './danish';
import { dutch } from './dutch';
import { english } from './english';
import { estonian } from './estonian';
import { finnish } from './finnish';
import { french } from './french';
import { german } from './german';
import { greek } from './greek';
import { hungarian } from './hungarian';
import { indonesian } from './indonesian';
import { italian } from './italian';
import { japanese } from './japanese';
import { korean } from './korean';
import { lithuanian } from './lithuanian';
import { norwegian } from './norwegian';
import { polish } from './polish';
import { portuguese } from './portuguese';
import { romanian } from './romanian';
import { spanish } from './spanish';
import { swedish } from './swedish';
import { thai } from './thai';
import { turkish } from './turkish';
import { vietnamese } from './vietnamese';
import type { ReceiptLanguage } from './receiptLanguage';

/** The first of equally likely languages wins. */
export const RECEIPT_LANGUAGES: ReceiptLanguage[] = [
  english,
  german,
  french,
  spanish,
  italian,
  portuguese,
  dutch,
  polish,
  czech,
  croatian,
  hungarian,
  romanian,
  swedish,
  danish,
  norwegian,
  finnish,
  estonian,
  lithuanian,
  turkish,
  indonesian,
  vietnamese,
  greek,
  japanese,
  chinese,
  korean,
  thai,
];
