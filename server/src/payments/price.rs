use std::{fmt, str::FromStr};

use serde::Serialize;
use serde_with::{DeserializeFromStr, SerializeDisplay};
use sqlx::{
    Decode, Postgres, Type,
    error::BoxDynError,
    postgres::{PgTypeInfo, PgValueRef},
};
use utoipa::ToSchema;

use crate::input::InvalidValue;

/// An ISO 4217 currency.
#[derive(Debug, Clone, Copy, PartialEq, Eq, SerializeDisplay, DeserializeFromStr)]
pub struct Currency(iso_currency::Currency);

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Price {
    pub amount_minor_units: i32,
    #[schema(value_type = String, example = "USD")]
    pub currency: Currency,
    /// The amount in major units is `amountMinorUnits / 10^fractionDigits`.
    fraction_digits: usize,
}

impl Currency {
    pub fn code(self) -> &'static str {
        self.0.code()
    }

    pub fn symbol(self) -> String {
        self.0.symbol().to_string()
    }

    /// Converts a positive amount as typed, such as `90`, `89.5` or `89,50`, to minor units.
    pub fn parse_amount(self, text: &str) -> Option<i32> {
        let width = self.fraction_digits();
        let (whole, fraction) = text.trim().split_once(['.', ',']).unwrap_or((text.trim(), ""));
        // A longer fraction is refused rather than rounded: in `1,200` the comma may separate thousands.
        let minor_units = format!("{whole}{fraction:0<width$}").parse().ok().filter(|_| fraction.len() <= width);
        minor_units.filter(|minor_units| *minor_units > 0)
    }

    /// The inverse of [`Self::parse_amount`].
    pub fn format_amount(self, minor_units: i32) -> String {
        let fraction_digits = self.fraction_digits();
        let mut text = format!("{minor_units:0width$}", width = fraction_digits + 1);
        if fraction_digits > 0 {
            text.insert(text.len() - fraction_digits, '.');
        }
        text
    }

    fn fraction_digits(self) -> usize {
        self.0.exponent().unwrap_or(0).into()
    }
}

impl FromStr for Currency {
    type Err = InvalidValue;

    fn from_str(value: &str) -> Result<Self, InvalidValue> {
        iso_currency::Currency::from_code(&value.trim().to_uppercase())
            .map(Self)
            .ok_or_else(|| InvalidValue::new("Enter a three-letter currency code like USD or EUR."))
    }
}

impl fmt::Display for Currency {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        self.code().fmt(formatter)
    }
}

impl Type<Postgres> for Currency {
    fn type_info() -> PgTypeInfo {
        <str as Type<Postgres>>::type_info()
    }
}

impl Decode<'_, Postgres> for Currency {
    fn decode(value: PgValueRef<'_>) -> Result<Self, BoxDynError> {
        Ok(value.as_str()?.parse()?)
    }
}

impl Price {
    pub fn new(amount_minor_units: i32, currency: Currency) -> Self {
        Self { amount_minor_units, currency, fraction_digits: currency.fraction_digits() }
    }
}

/// Uses the currency's code, because a sign such as `$` is ambiguous for a student abroad.
impl fmt::Display for Price {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{} {}", self.currency.format_amount(self.amount_minor_units), self.currency)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const USD: Currency = Currency(iso_currency::Currency::USD);
    const JPY: Currency = Currency(iso_currency::Currency::JPY);

    #[test]
    fn amount_takes_a_decimal_point_or_comma() {
        assert_eq!([" 90 ", "89.5", "89,50"].map(|text| USD.parse_amount(text).unwrap()), [9000, 8950, 8950]);
    }

    #[test]
    fn ambiguous_or_non_positive_amount_is_refused() {
        for text in ["", "0", "-5", "1,200", "1,200.00", "$90", "99999999999"] {
            assert!(USD.parse_amount(text).is_none(), "{text}");
        }
    }

    #[test]
    fn price_has_the_fraction_digits_of_its_currency() {
        assert_eq!(Price::new(5, USD).to_string(), "0.05 USD");
        assert_eq!(Price::new(JPY.parse_amount("9000").unwrap(), JPY).to_string(), "9000 JPY");
    }
}
