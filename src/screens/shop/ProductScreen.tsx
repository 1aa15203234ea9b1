import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { RichText } from "@/components/RichText";
import { Shelf } from "@/components/Shelf";
import { useColumnCount } from "@/hooks/useColumnCount";
import { useLayout } from "@/hooks/useLayout";
import { ConnectionNotice } from "@/screens/content/ConnectionNotice";
import { DetailHeading } from "@/screens/content/DetailHeading";
import { DetailScreen } from "@/screens/content/DetailScreen";
import { ItemCard } from "@/screens/content/ItemCard";
import { MissingItemScreen } from "@/screens/content/MissingItemScreen";
import { Section } from "@/screens/content/Section";
import { useCollection, useRouteItem } from "@/screens/content/useCollection";
import { ProductGallery } from "@/screens/shop/ProductGallery";
import { TagList } from "@/screens/shop/TagList";
import { linkToProduct } from "@/systems/content/itemLinks";
import { openWebPage } from "@/systems/links/openLink";
import { PAGE_MARGIN } from "@/theme/spacing";
import { mergeClasses } from "@/utils/mergeClasses";

const GALLERY_WIDTH_RATIO = 0.56;

export function ProductScreen(): ReactElement {
    const products = useCollection("products");
    const product = useRouteItem(products);
    const { contentWidth, isPhoneLandscape } = useLayout();
    const hasTwoColumns = useColumnCount(340) > 1 || isPhoneLandscape;
    if (!products || !product) {
        return <MissingItemScreen collectionName="products" />;
    }
    const otherProducts = products.items.filter(({ id }) => id !== product.id);
    const galleryWidth = Math.round((contentWidth - 2 * PAGE_MARGIN) * (hasTwoColumns ? GALLERY_WIDTH_RATIO : 1));

    return (
        <DetailScreen key={product.id} title={product.name} image={product.images[0]}>
            <View className={mergeClasses("gap-5 pt-1", hasTwoColumns && "flex-row items-start gap-7")}>
                {product.images.length > 0 && <ProductGallery images={product.images} width={galleryWidth} />}
                <View className={mergeClasses("gap-4", hasTwoColumns && "flex-1")}>
                    <DetailHeading label={product.category} title={product.name} details={product.tagline} />
                    <Button
                        role="link"
                        variant="light"
                        icon="open-outline"
                        label="View in store"
                        onPress={() => openWebPage(product.storeUrl)}
                    />
                    <ConnectionNotice />
                    <RichText source={product.description} />
                    <TagList title="Runs on" tags={product.platforms} />
                    <TagList title="Formats" tags={product.formats} />
                </View>
            </View>
            {otherProducts.length > 0 && (
                <Section title="More from the shop" className="pt-6">
                    <Shelf
                        items={otherProducts}
                        minItemWidth={216}
                        renderItem={(item) => <ItemCard {...linkToProduct(item)} subtitle={item.tagline} />}
                    />
                </Section>
            )}
        </DetailScreen>
    );
}
