"""Maps each dataset's class directories to the labels of the three model heads."""

SUBJECTS = ["leaf", "creature", "other"]

DIRECTORIES_BY_CONDITION = {
    "healthy": [
        "healthy", "apple_leaf", "bell_pepper_leaf", "blueberry_leaf", "cherry_leaf", "grape_leaf",
        "peach_leaf", "raspberry_leaf", "soyabean_leaf", "strawberry_leaf", "tomato_leaf",
    ],
    "angular-leaf-spot": ["angular_leaf_spot"],
    "bacterial-spot": ["bell_pepper_leaf_spot", "tomato_leaf_bacterial_spot"],
    "black-rot": ["grape_leaf_black_rot"],
    "corn-leaf-blight": ["corn_leaf_blight"],
    "early-blight": ["potato_leaf_early_blight", "tomato_early_blight_leaf"],
    "gray-leaf-spot": ["corn_gray_leaf_spot"],
    "late-blight": ["potato_leaf_late_blight", "tomato_leaf_late_blight"],
    "leaf-mold": ["tomato_mold_leaf"],
    "mosaic-virus": ["tomato_leaf_mosaic_virus"],
    "powdery-mildew": ["squash_powdery_mildew_leaf"],
    "rust": ["bean_rust", "apple_rust_leaf", "corn_rust_leaf"],
    "scab": ["apple_scab_leaf"],
    "septoria-leaf-spot": ["tomato_septoria_leaf_spot"],
    "yellow-leaf-curl-virus": ["tomato_leaf_yellow_virus"],
}

DIRECTORIES_BY_CREATURE = {
    "ant": ["ants"],
    "aphid": ["aphids"],
    "armyworm": ["armyworms", "fall_armyworms"],
    "bee": ["bees", "africanized_honey_bees"],
    "beetle": ["beetle"],
    "cabbage-looper": ["cabbage_loopers"],
    "caterpillar": ["caterpillar"],
    "colorado-potato-beetle": ["colorado_potato_beetles"],
    "corn-borer": ["corn_borers"],
    "corn-earworm": ["corn_earworms"],
    "corn-rootworm": ["western_corn_rootworms"],
    "earthworm": ["earthworms"],
    "earwig": ["earwig"],
    "fruit-fly": ["fruit_flies"],
    "grasshopper": ["grasshopper"],
    "moth": ["moth"],
    "slug": ["slug"],
    "snail": ["snail"],
    "spider-mite": ["spider_mites"],
    "stink-bug": ["brown_marmorated_stink_bugs"],
    "thrips": ["thrips"],
    "tomato-hornworm": ["tomato_hornworms"],
    "wasp": ["wasp"],
    "weevil": ["weevil"],
}

LABELS_BY_HEAD = {
    "subject": SUBJECTS,
    "condition": list(DIRECTORIES_BY_CONDITION),
    "creature": list(DIRECTORIES_BY_CREATURE),
}
NO_LABEL = -1


def get_label_indexes(class_directory: str) -> tuple[int, int, int] | None:
    """Returns the (subject, condition, creature) indexes, or None for an unmapped directory."""
    for index, directories in enumerate(DIRECTORIES_BY_CONDITION.values()):
        if class_directory in directories:
            return SUBJECTS.index("leaf"), index, NO_LABEL
    for index, directories in enumerate(DIRECTORIES_BY_CREATURE.values()):
        if class_directory in directories:
            return SUBJECTS.index("creature"), NO_LABEL, index
    if class_directory == "other":
        return SUBJECTS.index("other"), NO_LABEL, NO_LABEL
    return None
