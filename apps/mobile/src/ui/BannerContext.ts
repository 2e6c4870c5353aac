import { createContext, type ReactNode } from 'react';

/** An element that every `Screen` and `Sheet` renders above its content. */
export const BannerContext = createContext<ReactNode>(null);
