import type { Allergen, MealTag } from '@chef-hire/core/diet/vocabulary';

export interface DemoDish {
  name: string;
  description: string;
  price: number;
  prepMinutes: number;
  tags: MealTag[];
  contains: Allergen[];
  mayContain?: Allergen[];
  dailyPortions?: number;
}

/** Keyed by the name of the dish's photo. A dish whose photo does not exist shows the app's fallback. */
// prettier-ignore
export const DEMO_DISHES = {
  'beef-noodle-soup': { name: 'Beef noodle soup', description: 'Hand-pulled noodles in a six-hour broth, with shin and radish', price: 1450, prepMinutes: 20, tags: ['meat', 'halal'], contains: ['gluten', 'soy'] },
  'big-plate-chicken': { name: 'Big plate chicken', description: 'Chicken, potato and peppers stewed with cumin. Feeds two', price: 2400, prepMinutes: 40, tags: ['meat', 'halal', 'spicy'], contains: ['gluten', 'soy'] },
  'blistered-peppers': { name: 'Tiger-skin peppers', description: 'Green peppers charred in a dry wok, with black vinegar', price: 850, prepMinutes: 12, tags: ['vegan', 'spicy'], contains: ['gluten', 'soy'] },
  'bonito-corn-rice': { name: 'Corn rice with bonito', description: 'Sweetcorn, butter and furikake over short-grain rice', price: 900, prepMinutes: 20, tags: ['seafood', 'pescatarian'], contains: ['milk', 'fish', 'sesame'] },
  'braised-beef-brisket': { name: 'Brisket with daikon', description: 'Braised until it falls apart, with star anise and tangerine peel', price: 1950, prepMinutes: 25, tags: ['meat'], contains: ['gluten', 'soy'] },
  'braised-prawns': { name: 'Oil-braised prawns', description: 'Shell-on prawns in a sweet ginger glaze', price: 2100, prepMinutes: 20, tags: ['seafood', 'pescatarian', 'alcohol'], contains: ['crustaceans', 'gluten', 'soy'] },
  'brisket-over-rice': { name: 'Brisket over rice', description: 'A bowl for one, with plenty of gravy', price: 1400, prepMinutes: 15, tags: ['meat'], contains: ['gluten', 'soy'] },
  'buckwheat-noodle-bowl': { name: 'Cold buckwheat noodles', description: 'Cucumber, carrot and a toasted sesame dressing', price: 1200, prepMinutes: 15, tags: ['vegan'], contains: ['gluten', 'soy', 'sesame'], mayContain: ['peanuts'] },
  'celtuce-salad': { name: 'Celtuce salad', description: 'Crisp stems and carrot, with garlic and rice vinegar', price: 750, prepMinutes: 10, tags: ['vegan', 'gluten_free'], contains: [] },
  'corn-and-rib-soup': { name: 'Corn and rib soup', description: 'A clear, gentle soup, simmered all afternoon', price: 1100, prepMinutes: 10, tags: ['meat', 'pork', 'gluten_free'], contains: [] },
  'creme-brulee': { name: 'Crème brûlée', description: 'Vanilla custard under a thin burnt-sugar lid', price: 750, prepMinutes: 10, tags: ['vegetarian', 'gluten_free'], contains: ['milk', 'eggs'] },
  'dry-fried-chicken': { name: 'Dry-fried chicken', description: 'Crisp pieces tossed with potato and green pepper', price: 1550, prepMinutes: 25, tags: ['meat', 'spicy'], contains: ['gluten', 'soy'] },
  'dry-pot-cauliflower': { name: 'Dry-pot cauliflower', description: 'Smoky florets with garlic and dried chili', price: 1250, prepMinutes: 18, tags: ['vegan', 'spicy'], contains: ['gluten', 'soy'] },
  'dumplings': { name: 'Chive and mushroom dumplings', description: 'Ten, folded to order, with black vinegar', price: 1100, prepMinutes: 20, tags: ['vegan'], contains: ['gluten', 'soy', 'sesame'] },
  'fries': { name: 'Hand-cut fries', description: 'Russet potatoes and sea salt', price: 500, prepMinutes: 15, tags: ['vegan', 'halal'], contains: [], mayContain: ['gluten'] },
  'garlic-mustard-prawns': { name: 'Garlic mustard prawns', description: 'Gulf prawns under a heap of buttery garlic', price: 2200, prepMinutes: 20, tags: ['seafood', 'pescatarian'], contains: ['crustaceans', 'milk', 'mustard'] },
  'garlic-water-spinach': { name: 'Garlic water spinach', description: 'Thirty seconds in a very hot wok', price: 800, prepMinutes: 10, tags: ['vegan', 'gluten_free'], contains: [] },
  'green-beans-minced-pork': { name: 'Green beans with minced pork', description: 'Chopped fine, made for spooning over rice', price: 1250, prepMinutes: 15, tags: ['meat', 'pork', 'spicy'], contains: ['gluten', 'soy'] },
  'guizhou-chili-chicken': { name: 'Guizhou chili chicken', description: 'On the bone, in pounded chili paste', price: 1750, prepMinutes: 35, tags: ['meat', 'spicy'], contains: ['gluten', 'soy'] },
  'gyudon': { name: 'Gyudon', description: 'Shaved beef and onion, simmered in dashi, over rice', price: 1400, prepMinutes: 15, tags: ['meat', 'alcohol'], contains: ['gluten', 'soy', 'fish'] },
  'honey-rolls': { name: 'Honey rolls', description: 'Six soft rolls with a crisp, sticky base', price: 700, prepMinutes: 10, tags: ['vegetarian', 'honey'], contains: ['gluten', 'milk', 'eggs', 'sesame'] },
  'japanese-curry-rice': { name: 'Curry rice', description: 'Mild chicken curry with potato and carrot', price: 1350, prepMinutes: 15, tags: ['meat'], contains: ['gluten', 'soy', 'milk'], mayContain: ['peanuts'] },
  'kung-pao-chicken': { name: 'Kung pao chicken', description: 'Dried chilies, roasted peanuts, scallion', price: 1600, prepMinutes: 25, tags: ['meat', 'spicy'], contains: ['peanuts', 'gluten', 'soy'] },
  'lamb-rib-and-wings': { name: 'Mixed grill', description: 'A lamb rib and three wings, marinated overnight in yogurt', price: 2100, prepMinutes: 30, tags: ['meat', 'halal', 'gluten_free'], contains: ['milk'] },
  'lamb-rib-noodles': { name: 'Lamb rib noodles', description: 'Wide noodles steamed over braising lamb', price: 1850, prepMinutes: 30, tags: ['meat', 'halal'], contains: ['gluten', 'soy'] },
  'mapo-tofu': { name: 'Mapo tofu', description: 'Silken tofu, minced pork, chili bean paste', price: 1500, prepMinutes: 25, tags: ['meat', 'pork', 'spicy'], contains: ['gluten', 'soy'] },
  'mushrooms-and-broccoli': { name: 'Mushrooms and broccoli', description: 'Beech mushrooms in a light ginger sauce', price: 1150, prepMinutes: 15, tags: ['vegan', 'gluten_free'], contains: ['soy'] },
  'pakistani-beef-curry': { name: 'Beef karahi with roti', description: 'A tomato and ginger curry, with two fresh rotis', price: 1700, prepMinutes: 30, tags: ['meat', 'halal', 'spicy'], contains: ['gluten', 'milk'] },
  'pho': { name: 'Phở chay', description: 'Rice noodles in a charred-onion and star anise broth, with tofu', price: 1350, prepMinutes: 15, tags: ['vegan', 'gluten_free'], contains: ['soy'] },
  'poached-shrimp': { name: 'Poached shrimp', description: 'Just cooked, with a sesame dipping sauce', price: 1800, prepMinutes: 12, tags: ['seafood', 'pescatarian'], contains: ['crustaceans', 'gluten', 'soy', 'sesame'] },
  'red-braised-pork': { name: 'Red-braised pork', description: 'Belly, slow cooked with rock sugar and rice wine', price: 1800, prepMinutes: 20, tags: ['meat', 'pork', 'alcohol'], contains: ['gluten', 'soy'] },
  'salmon-rice': { name: 'Salmon rice', description: 'Cooked in one pot with mushrooms and corn', price: 1500, prepMinutes: 30, tags: ['seafood', 'pescatarian'], contains: ['fish', 'gluten', 'soy'] },
  'scones': { name: 'Buttermilk scones', description: 'Four, still warm, with strawberry jam', price: 900, prepMinutes: 25, tags: ['vegetarian'], contains: ['gluten', 'milk', 'eggs'], mayContain: ['tree_nuts'] },
  'scotch-egg': { name: 'Scotch egg', description: 'A soft yolk inside sage sausage and breadcrumbs', price: 750, prepMinutes: 20, tags: ['meat', 'pork'], contains: ['gluten', 'eggs', 'mustard'] },
  'sesame-flatbread': { name: 'Sesame flatbread', description: 'Two flaky rounds from the griddle', price: 450, prepMinutes: 15, tags: ['vegan', 'halal'], contains: ['gluten', 'sesame'] },
  'spaghetti-meat-sauce': { name: 'Spaghetti al ragù', description: 'Beef and pork, simmered for four hours', price: 1600, prepMinutes: 20, tags: ['meat', 'pork', 'alcohol'], contains: ['gluten', 'milk', 'celery', 'sulphites'] },
  'spiced-chicken-wings': { name: 'Masala wings', description: 'Six wings with cumin, coriander and chili', price: 1200, prepMinutes: 25, tags: ['meat', 'halal', 'spicy'], contains: ['sesame'] },
  'spicy-crawfish': { name: 'Spicy crawfish', description: 'Two pounds, with gloves', price: 2600, prepMinutes: 30, tags: ['seafood', 'pescatarian', 'spicy'], contains: ['crustaceans', 'celery'], dailyPortions: 4 },
  'spinach-and-eggs': { name: 'Spinach and eggs', description: 'Softly scrambled, with white pepper', price: 900, prepMinutes: 10, tags: ['vegetarian', 'gluten_free'], contains: ['eggs'] },
  'steamed-egg-custard': { name: 'Steamed egg', description: 'A savoury custard with soy and scallion', price: 650, prepMinutes: 15, tags: ['vegetarian'], contains: ['eggs', 'gluten', 'soy', 'sesame'] },
  'steamed-whole-fish': { name: 'Steamed sea bass', description: 'Whole, with ginger, scallion and sizzling oil', price: 2800, prepMinutes: 25, tags: ['seafood', 'pescatarian'], contains: ['fish', 'gluten', 'soy'], dailyPortions: 3 },
  'stir-fried-beef': { name: 'Hunan beef', description: 'Thin slices with fresh chili and cilantro', price: 1800, prepMinutes: 15, tags: ['meat', 'spicy'], contains: ['gluten', 'soy', 'molluscs'] },
  'sweet-and-sour-fish': { name: 'Sweet and sour fish', description: 'A whole fried carp under a tangy glaze', price: 2500, prepMinutes: 35, tags: ['seafood', 'pescatarian'], contains: ['fish', 'gluten', 'eggs'] },
  'sweet-and-sour-pork': { name: 'Sweet and sour pork', description: 'Twice fried, with fresh pineapple', price: 1550, prepMinutes: 25, tags: ['meat', 'pork'], contains: ['gluten', 'eggs', 'sesame'] },
  'sweet-and-sour-ribs': { name: 'Sweet vinegar ribs', description: 'Small, dark and sticky', price: 1700, prepMinutes: 30, tags: ['meat', 'pork', 'alcohol'], contains: ['gluten', 'soy'] },
  'teriyaki-chicken-rice': { name: 'Teriyaki chicken rice', description: 'A crisp-skinned thigh, glazed and sliced', price: 1450, prepMinutes: 20, tags: ['meat', 'honey'], contains: ['gluten', 'soy'] },
  'tiramisu': { name: 'Tiramisu', description: 'Mascarpone, espresso and a little Marsala', price: 800, prepMinutes: 5, tags: ['vegetarian', 'alcohol'], contains: ['gluten', 'milk', 'eggs'], mayContain: ['tree_nuts'] },
  'twice-cooked-pork': { name: 'Twice-cooked pork', description: 'Belly, green pepper and fermented black beans', price: 1650, prepMinutes: 25, tags: ['meat', 'pork', 'spicy'], contains: ['gluten', 'soy'] },
  'yogurt-panna-cotta': { name: 'Mango panna cotta', description: 'Yogurt cream set with agar', price: 700, prepMinutes: 5, tags: ['vegetarian', 'gluten_free'], contains: ['milk'] },
} satisfies Record<string, DemoDish>;

export type DemoDishKey = keyof typeof DEMO_DISHES;
