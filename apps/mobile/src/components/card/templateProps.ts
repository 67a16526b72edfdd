import type { CardColors, CardContent } from '@tiebeam/contracts';
import type { ReactNode } from 'react';

export type TemplateProps = { card: CardContent; colors: CardColors; logo: ReactNode };
