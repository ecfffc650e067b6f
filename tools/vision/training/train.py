"""Trains the photo classifier from random initialisation and writes it as ONNX with its labels."""

import argparse
import json
import random
import time
from pathlib import Path

import numpy
import torch
from torch import nn
from torch.nn import functional

from augmentation import apply_cutmix, augment_image
from labels import LABELS_BY_HEAD, NO_LABEL
from muon import Muon
from network import EMBEDDING_SIZE, PlantNetwork
from photos import Photo, list_photos, load_centre_squares, load_images, stack_images

BATCH_SIZE = 128
INFERENCE_SIZE = 128
EPOCH_SHARE_BY_IMAGE_SIZE = {64: 0.25, 96: 0.5, 128: 0.25}
WARM_UP_SHARE = 0.05
CUTMIX_PROBABILITY = 0.55
COMMON_GARDEN_PESTS = ["aphid", "caterpillar", "slug", "spider-mite"]
COMMON_GARDEN_PEST_WEIGHT = 1.3
SAMPLING_WEIGHT_BY_DATASET = {"plantdoc": 1.6, "beans": 0.5, "pests12": 1, "farm_insects": 1.2, "negatives": 4}
UNRELATED_SUBJECT_INDEX = LABELS_BY_HEAD["subject"].index("other")


def get_sampling_weights(photos: list[Photo]) -> torch.Tensor:
    """Samples small or varied datasets, and common garden pests, more often."""
    common_indexes = {LABELS_BY_HEAD["creature"].index(label) for label in COMMON_GARDEN_PESTS}
    return torch.tensor([
        SAMPLING_WEIGHT_BY_DATASET[photo.path.parents[2].name] * (COMMON_GARDEN_PEST_WEIGHT if photo.label_indexes[2] in common_indexes else 1)
        for photo in photos
    ])


def calculate_loss(head_logits: tuple[torch.Tensor, ...], labels: torch.Tensor) -> torch.Tensor:
    return sum(
        functional.cross_entropy(logits, labels[:, index], ignore_index=NO_LABEL, label_smoothing=0.1, reduction="sum")
        for index, logits in enumerate(head_logits)
    ) / len(labels)


def calculate_batch_loss(network: PlantNetwork, class_head: nn.Linear, images: torch.Tensor, labels: torch.Tensor) -> torch.Tensor:
    source_indexes, patch_share = torch.arange(len(labels)), 0.0
    if torch.rand(1) < CUTMIX_PROBABILITY:
        source_indexes, patch_share = apply_cutmix(images, labels[:, 0])
    embedding = network.embed_images(images)
    head_logits = tuple(head(embedding) for head in [*network.heads, class_head])
    return (1 - patch_share) * calculate_loss(head_logits, labels) + patch_share * calculate_loss(head_logits, labels[source_indexes])


def train_network(network: PlantNetwork, photos: list[Photo], epoch_count: int) -> None:
    network.to(memory_format=torch.channels_last)
    # An auxiliary head, which is not exported, learns the datasets' own classes. Those also name the crop.
    class_names = sorted({photo.path.parent.name for photo in photos})
    class_head = nn.Linear(EMBEDDING_SIZE, len(class_names))
    weights = [*network.parameters(), *class_head.parameters()]
    optimizers = [
        Muon([weight for weight in weights if weight.ndim == 4], lr=0.04, momentum=0.9, weight_decay=0.03),
        torch.optim.AdamW([weight for weight in weights if weight.ndim != 4], lr=0.003, weight_decay=0.01),
    ]
    step_count = epoch_count * len(photos) // BATCH_SIZE

    def get_rate_factor(step: int) -> float:
        return min((step + 1) / (step_count * WARM_UP_SHARE), (1 - step / step_count) / (1 - WARM_UP_SHARE))

    schedulers = [torch.optim.lr_scheduler.LambdaLR(optimizer, get_rate_factor) for optimizer in optimizers]
    labels = torch.tensor([(*photo.label_indexes, class_names.index(photo.path.parent.name)) for photo in photos])
    sampling_weights = get_sampling_weights(photos)
    images = load_images(photos)
    is_unrelated = [photo.label_indexes[0] == UNRELATED_SUBJECT_INDEX for photo in photos]
    start_time = time.time()
    for image_size, epoch_share in EPOCH_SHARE_BY_IMAGE_SIZE.items():
        for step in range(int(step_count * epoch_share)):
            indexes = torch.multinomial(sampling_weights, BATCH_SIZE)
            batch = stack_images([augment_image(images[index], image_size, is_unrelated[index]) for index in indexes.tolist()])
            loss = calculate_batch_loss(network, class_head, batch, labels[indexes])
            network.zero_grad()
            loss.backward()
            for optimizer, scheduler in zip(optimizers, schedulers):
                optimizer.step()
                scheduler.step()
            if step % 100 == 0:
                print(f"size {image_size} step {step} loss {loss.item():.3f} {time.time() - start_time:.0f} s", flush=True)
    network.eval()


@torch.no_grad()
def calibrate_heads(network: PlantNetwork, holdout_photos: list[Photo]) -> None:
    """Divides each head's weights by the temperature that minimises its holdout cross-entropy."""
    head_logits = network(load_centre_squares(holdout_photos, INFERENCE_SIZE))
    all_labels = torch.tensor([photo.label_indexes for photo in holdout_photos])
    for index, head_name in enumerate(LABELS_BY_HEAD):
        is_labelled = all_labels[:, index] != NO_LABEL
        logits, labels = head_logits[index][is_labelled], all_labels[is_labelled, index]
        temperature = min(torch.arange(0.4, 2, 0.02).tolist(), key=lambda value: functional.cross_entropy(logits / value, labels))
        network.heads[index].weight /= temperature
        network.heads[index].bias /= temperature
        accuracy = (logits.argmax(dim=1) == labels).float().mean()
        print(f"{head_name}: holdout top-1 {accuracy:.1%}, temperature {temperature:.2f}", flush=True)


def export_network(network: PlantNetwork, output_directory: Path) -> None:
    torch.onnx.export(
        network.to(memory_format=torch.contiguous_format),
        torch.zeros(1, 3, INFERENCE_SIZE, INFERENCE_SIZE),
        str(output_directory / "plant-classifier.onnx"),
        input_names=["image"],
        output_names=list(LABELS_BY_HEAD),
        dynamic_axes={"image": {0: "batch", 2: "height", 3: "width"}},
        dynamo=False,
    )
    (output_directory / "plant-classifier-labels.json").write_text(json.dumps(LABELS_BY_HEAD, indent=2) + "\n")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photo_directory", type=Path, help="holds <dataset>/train/<class>/")
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("--epochs", type=int, default=220)
    parser.add_argument("--checkpoint", type=Path, help="continues from the checkpoint.pt of an earlier run")
    parser.add_argument("--exclude", action="append", default=[], metavar="DATASET")
    arguments = parser.parse_args()

    for set_seed in (random.seed, numpy.random.seed, torch.manual_seed):
        set_seed(0)
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    photos = list_photos(arguments.photo_directory, arguments.exclude)
    network = PlantNetwork()
    if arguments.checkpoint:
        network.load_state_dict(torch.load(arguments.checkpoint))
    train_network(network, [photo for photo in photos if not photo.is_holdout], arguments.epochs)
    torch.save(network.state_dict(), arguments.output_directory / "checkpoint.pt")
    calibrate_heads(network, [photo for photo in photos if photo.is_holdout])
    export_network(network, arguments.output_directory)


if __name__ == "__main__":
    main()
