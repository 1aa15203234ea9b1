import type { ReactElement, ReactNode } from "react";
import { ScrollBody } from "@/components/ScrollBody";
import { ConnectionNotice } from "@/screens/content/ConnectionNotice";
import { ContentFallback, type ContentFallbackProps } from "@/screens/content/ContentFallback";

export interface CollectionBodyProps extends ContentFallbackProps {
    hasItems: boolean;
    offlineReason?: string;
    /** The list. */
    children: ReactNode;
}

/** The body of a list screen: its list under the connection banner, or the reason why there is no list. */
export function CollectionBody({
    hasItems,
    offlineReason,
    children,
    ...fallbackProps
}: CollectionBodyProps): ReactElement {
    return hasItems ? (
        <>
            <ConnectionNotice offlineReason={offlineReason} className="px-4 pb-2" />
            {children}
        </>
    ) : (
        <ScrollBody>
            <ContentFallback {...fallbackProps} />
        </ScrollBody>
    );
}
