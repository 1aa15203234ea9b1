import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerFakeServices } from "@test/fakes/fakeServices";
import { answerConfirmation } from "@/systems/overlays/confirmation";
import { dismissToast } from "@/systems/overlays/toast";
import { loadPersistedState } from "@/systems/storage/persistedState";

// Every test starts from a fresh install.
beforeEach(async () => {
    registerFakeServices();
    dismissToast();
    answerConfirmation(false);
    await AsyncStorage.clear();
    await loadPersistedState();
});
