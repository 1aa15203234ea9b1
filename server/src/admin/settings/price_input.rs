//! Prices as people type them: `90`, `$90`, `89,50 €`, `90 eur`, `90,-` or `1,200.00`.

use crate::{input::InvalidValue, payments::Currency};

/// Returns minor units, or `None` for blank text. The sign of a currency other than `currency` is refused.
pub fn parse_price(text: &str, currency: Currency) -> Result<Option<i32>, InvalidValue> {
    if text.is_empty() {
        return Ok(None);
    }
    let amount = remove_currency(text, currency);
    let minor_units = currency.parse_amount(&amount).or_else(|| currency.parse_amount(&remove_grouping(&amount)));
    minor_units.map(Some).ok_or_else(|| {
        InvalidValue::new(format!("Enter an amount in {currency}, like {}.", currency.format_amount(9000)))
    })
}

fn remove_currency(text: &str, currency: Currency) -> String {
    let symbol = currency.symbol().to_uppercase();
    let text: String = text.to_uppercase().replace(currency.code(), "").split_whitespace().collect();
    text.trim_start_matches(|character| character != '.' && symbol.contains(character))
        .trim_end_matches(|character| character == '-' || symbol.contains(character))
        .to_owned()
}

/// Removes the first separator, and any others like it, if exactly three digits follow each.
fn remove_grouping(amount: &str) -> String {
    let Some(separator) = amount.chars().find(|character| [',', '.', '\'', '’'].contains(character)) else {
        return amount.to_owned();
    };
    let has_three_digits = |group: &str| group.chars().take_while(char::is_ascii_digit).count() == 3;
    let is_grouped = !amount.starts_with(['0', separator]) && amount.split(separator).skip(1).all(has_three_digits);
    if is_grouped { amount.replace(separator, "") } else { amount.to_owned() }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn sign_or_code_of_the_chosen_currency_is_accepted() {
        for (text, code) in [("$90", "USD"), ("90 usd", "USD"), ("90,00 €", "EUR"), ("€ 90,-", "EUR"), ("£90", "GBP")]
        {
            assert_eq!(parse_price(text, code.parse().unwrap()), Ok(Some(9000)), "{text}");
        }
    }

    #[test]
    fn thousands_separators_are_accepted() {
        for text in ["1,200", "1.200", "1 200", "1,200.00", "1.200,00", "1’200"] {
            assert_eq!(parse_price(text, "SEK".parse().unwrap()), Ok(Some(120_000)), "{text}");
        }
    }

    #[test]
    fn three_decimals_are_a_fraction_in_a_currency_that_has_them() {
        assert_eq!(parse_price("1.200", "KWD".parse().unwrap()), Ok(Some(1200)));
    }

    #[test]
    fn other_currency_or_malformed_amount_is_refused() {
        for text in ["€90", "90 EUR", "0", "-90", "0.125", "1,20,0", "89.9999", "ninety"] {
            let expected = InvalidValue::new("Enter an amount in USD, like 90.00.");
            assert_eq!(parse_price(text, "USD".parse().unwrap()), Err(expected), "{text}");
        }
    }
}
