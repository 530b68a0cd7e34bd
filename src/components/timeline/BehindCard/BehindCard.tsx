import type { ReactNode } from 'react';
import Coverable from '@/components/ui/Coverable/Coverable';
import { useBehindCard } from '@/state/breakOpen';

interface BehindCardProps {
    children: ReactNode;
}

/** By itself, so that opening a card renders nothing inside it again. */
export default function BehindCard({ children }: BehindCardProps) {
    const covered = useBehindCard();
    return <Coverable covered={covered}>{children}</Coverable>;
}
