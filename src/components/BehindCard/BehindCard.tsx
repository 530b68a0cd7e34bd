import type { ReactNode } from 'react';
import Coverable from '@/components/Coverable/Coverable';
import { useSelection } from '@/state/selection';

interface BehindCardProps {
    children: ReactNode;
}

/** By itself, so that opening a card renders nothing inside it again. */
export default function BehindCard({ children }: BehindCardProps) {
    const covered = useSelection(({ phase }) => phase === 'opening' || phase === 'open');
    return <Coverable covered={covered}>{children}</Coverable>;
}
