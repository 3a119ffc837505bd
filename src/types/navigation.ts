import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type DataTab = 'notes' | 'charts' | 'guide' | 'export';

export type RootStackParamList = {
  ColonyList: undefined;
  NewColony: undefined;
  Colony: { isNew: true } | undefined;
  Data: { tab?: DataTab } | undefined;
  FieldGuide: undefined;
  Experiments: { colonyId: string };
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- module augmentation requires an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
