import { useValue } from "@legendapp/state/react";
import type { Message } from "@/api/generated";
import { useCollection } from "@/screens/content/useCollection";
import { joinMessages, olderMessages$ } from "@/systems/inbox/olderMessages";

interface Messages {
    /** The cached messages and the older ones that have been paged in, newest first. */
    items: Message[];
    hasOlderMessages: boolean;
}

export function useMessages(): Messages {
    const cachedPage = useCollection("messages");
    const olderPage = useValue(olderMessages$.page);

    return {
        items: joinMessages(cachedPage?.items ?? [], olderPage?.items),
        hasOlderMessages: !!(olderPage ?? cachedPage)?.nextCursor,
    };
}
