import '../config/zod';
// Run as the chunk arrives, so that the first tap on "Park an urge" does not pay for them.
import '../domain/urges/urgeForm';
import 'react-hook-form';

/** Every screen but Home. The web build fetches these after Home has been drawn. */
export { AddCategoryScreen as AddCategory } from '../screens/AddCategoryScreen';
export { BoughtUrgeScreen as BoughtUrge } from '../screens/BoughtUrgeScreen';
export { CategoriesScreen as Categories } from '../screens/CategoriesScreen';
export { CategoryScreen as Category } from '../screens/CategoryScreen';
export { EditCategoryScreen as EditCategory } from '../screens/EditCategoryScreen';
export { EditUrgeScreen as EditUrge } from '../screens/EditUrgeScreen';
export { HistoryScreen as History } from '../screens/HistoryScreen';
export { ImportScreen as Import } from '../screens/ImportScreen';
export { ParkScreen as Park } from '../screens/ParkScreen';
export { ProgressScreen as Progress } from '../screens/ProgressScreen';
export { ProScreen as Pro } from '../screens/ProScreen';
export { PurchaseScreen as Purchase } from '../screens/PurchaseScreen';
export { SettingsScreen as Settings } from '../screens/SettingsScreen';
export { UrgeScreen as Urge } from '../screens/UrgeScreen';
